/* react-native-web draws Android's switch. This gives its track and thumb the iPhone's shape. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > :nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
}

div:has(> input[role='switch']:checked) > :nth-child(2) {
  margin-left: -29px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.4;
}
