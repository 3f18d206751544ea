module.exports = api => {
  if (api.env('production') && !/^https:\/\/\S+$/i.test(process.env.ROAMTAB_RELAY_URL ?? '')) {
    throw new Error('A release bundle needs ROAMTAB_RELAY_URL, such as https://relay.example.com');
  }
  if (!/^(https:\/\/\S+)?$/i.test(process.env.ROAMTAB_PRIVACY_POLICY_URL ?? '')) {
    throw new Error('ROAMTAB_PRIVACY_POLICY_URL must be an https:// URL');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['ROAMTAB_RELAY_URL', 'ROAMTAB_PRIVACY_POLICY_URL'] },
      ],
      // zod's ES modules use `export * as`, which the preset leaves untransformed.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
