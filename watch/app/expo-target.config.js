/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'HoldpaceWatch',
  displayName: 'Holdpace',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#3DDC97' },
  frameworks: ['CoreLocation', 'HealthKit', 'SwiftUI', 'WatchConnectivity', 'WatchKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
