module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod's ES modules use `export * as`, which the preset leaves untransformed.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
