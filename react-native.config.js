const IOS_ONLY = { platforms: { android: null } };

module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': IOS_ONLY,
    '@react-native-community/push-notification-ios': IOS_ONLY,
  },
};
