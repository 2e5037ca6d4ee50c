<!doctype html>
<meta charset="utf-8" />
<style>
  @font-face {
    font-family: 'Source Sans 3';
    src: url('../../node_modules/@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf');
  }
  body {
    margin: 0;
    font: 24px 'Source Sans 3';
  }
  main {
    display: flex;
    gap: 28px;
    width: max-content;
    padding: 36px 36px 24px;
    border-radius: 32px;
    background: #dce5ea;
    color: #1c2b33;
  }
  figure {
    margin: 0;
    text-align: center;
  }
  img {
    display: block;
    width: 320px;
    margin-bottom: 18px;
    border-radius: 36px;
    box-shadow: 0 4px 16px #08334433;
  }
  .overview {
    gap: 48px;
    padding: 64px 56px 36px;
    background: linear-gradient(#8fcbd6, #d9eef1 45%, #ffe2a8);
    color: #083344;
    font-size: 27px;
  }
  .overview img {
    margin-bottom: 34px;
    box-shadow:
      0 0 0 8px #0a1920,
      0 18px 36px #08334466;
  }
</style>
<main></main>
