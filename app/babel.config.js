module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // @formatjs/intl-pluralrules ships static blocks, which the preset does not transform.
  plugins: [
    '@babel/plugin-transform-class-static-block',
    ['transform-inline-environment-variables', { include: ['SERVER_HOST', 'PORT'] }],
  ],
};
