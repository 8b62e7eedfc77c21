require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
