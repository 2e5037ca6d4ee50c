/* The colors are those of the app's src/theme.js. */
:root {
  color-scheme: light dark;
  --primary: #0b6a86;
  --on-primary: #ffffff;
  --primary-container: #d9eef1;
  --background: #f2f5f7;
  --surface: #ffffff;
  --text: #1c2b33;
  --text-muted: #56666f;
  --divider: #dce3e8;
  --outline: #7c8e98;
  --accent-container: #fff1d6;
  --on-accent-container: #7a4e00;
  --flow-background: #0b5a73;
  --flow-text: #ffffff;
  --radius-field: 14px;
  --radius-card: 18px;
  --radius-sheet: 26px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6cc7de;
    --on-primary: #06222d;
    --primary-container: #173947;
    --background: #0a1920;
    --surface: #122731;
    --text: #eaf2f5;
    --text-muted: #9db2bc;
    --divider: #22404d;
    --outline: #5f7f8d;
    --accent-container: #3a2f18;
    --on-accent-container: #ffd98a;
  }
}

@font-face {
  font-family: 'Alongside Text';
  font-weight: 300;
  font-display: swap;
  src: url('fonts/text-300.woff2') format('woff2');
}

@font-face {
  font-family: 'Alongside Text';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/text-400.woff2') format('woff2');
}

@font-face {
  font-family: 'Alongside Text';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/text-700.woff2') format('woff2');
}

@font-face {
  font-family: 'Alongside Wordmark';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/wordmark-700.woff2') format('woff2');
}
