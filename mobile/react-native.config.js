module.exports = {
  dependencies: {
    // iOS reads codes with AVFoundation, and ML Kit does not build for Apple Silicon simulators.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
