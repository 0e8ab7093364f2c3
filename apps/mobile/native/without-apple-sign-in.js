const { withEntitlementsPlist } = require('expo/config-plugins');

/** Expo adds this entitlement whenever the library is installed, and a free Apple account cannot sign it. */
module.exports = function withoutAppleSignIn(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['com.apple.developer.applesignin'];
    return entitlements;
  });
};
