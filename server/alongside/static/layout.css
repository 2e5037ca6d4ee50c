* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1.25rem / 1.45 'Alongside Text',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  margin: 0 0 12px;
  font-size: min(2.5rem, 16vw);
  font-weight: 300;
  line-height: 1.15;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.375rem;
  line-height: 1.25;
}

p,
ul {
  margin: 0 0 16px;
}

ul {
  padding-left: 1.1em;
}

li + li {
  margin-top: 8px;
}

a {
  color: var(--primary);
  text-underline-offset: 0.15em;
}

a:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}

header {
  height: clamp(200px, 56vw, 360px);
  padding-top: 16px;
  background:
    linear-gradient(var(--flow-background) 15%, transparent 65%),
    url('art/welcome.svg') center 27% / cover var(--flow-background);
  text-align: center;
}

header a {
  color: var(--flow-text);
  font:
    700 56px / 1.1 'Alongside Wordmark',
    sans-serif;
  letter-spacing: 0.03em;
  text-decoration: none;
}

header a:focus-visible {
  outline-color: var(--flow-text);
}

.content {
  margin-top: calc(-1 * var(--radius-sheet));
  padding: 28px 20px 16px;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--background);
}

main,
footer {
  width: 100%;
  max-width: 36rem;
  margin-inline: auto;
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
  margin-top: 40px;
  padding-top: 8px;
  border-top: 1px solid var(--divider);
  font-size: 1.0625rem;
}

footer a {
  min-width: 48px;
  padding-block: 12px;
  color: var(--text-muted);
}

@media (min-width: 60rem) {
  body {
    display: grid;
    grid-template-columns: 2fr 3fr;
  }

  header {
    position: sticky;
    top: 0;
    height: 100vh;
    padding-top: 7vh;
    background: url('art/welcome.svg') center / cover var(--flow-background);
  }

  header a {
    font-size: 96px;
  }

  .content {
    display: flex;
    flex-direction: column;
    margin-top: 0;
    padding: 48px 48px 16px;
  }

  main {
    margin-block: auto;
  }
}
