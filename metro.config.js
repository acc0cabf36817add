const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// toastify-react-native optionally requires ten icon fonts, 3 MB in all, for a default view that
// the app replaces. Leaving them out adds nothing in their place.
const UNUSED_ICON_SETS = /@expo\/vector-icons\/(?!Feather\.)[A-Z]\w+\.js$/;
config.resolver.blockList = [...config.resolver.blockList, UNUSED_ICON_SETS];

module.exports = config;
