const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets both ask for remote push, but every reminder is local.
 * Keep this plugin ahead of them in app.json: the first one listed edits the file last.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
