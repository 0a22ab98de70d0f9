body {
  background: #080c16;
  color-scheme: dark;
}

input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.phone-stage {
  display: grid;
  flex: 1;
  place-items: center;
  background: #1b2130;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #080c16;
  border-radius: 40px;
  box-shadow: 0 0 0 1px #3a4560;
}

.preview-banner {
  position: fixed;
  z-index: 10000;
  inset: 10px 10px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #f5f7fa;
  color: #07101a;
  font:
    14px/20px Manrope_500Medium,
    sans-serif;
  text-align: left;
  cursor: pointer;
}

.preview-banner strong {
  display: block;
  font:
    12px/18px Manrope_800ExtraBold,
    sans-serif;
}

.preview-date-picker {
  padding: 24px;
  border: 0;
  border-radius: 24px;
  background: #1a2338;
  color: #f5f7fa;
  font:
    16px Manrope_700Bold,
    sans-serif;
}

.preview-date-picker :is(input, button) {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-top: 12px;
  padding: 10px;
  font: inherit;
}
