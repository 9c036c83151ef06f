module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Rewrites Paper imports so that unused components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
