// expo-notifications always requests the Push Notifications capability, which a personal Apple team cannot sign.
// Paraph shows only local notifications. Mods run in reverse order, so app.json lists this plugin before that one.
const {withEntitlementsPlist} = require('expo/config-plugins');

module.exports = (config) => withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
});
