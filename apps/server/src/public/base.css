@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 800;
  font-display: swap;
  src: url('fonts/Figtree-ExtraBold.ttf');
}

:root {
  --background: #f6f7f2;
  --surface: #fff;
  --text: #14231b;
  --text-muted: #526058;
  --border: #dfe4db;
  --primary: #0f5c3a;
  --primary-container: #e1f1e5;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0d1511;
    --surface: #18231d;
    --text: #eef4ef;
    --text-muted: #a5b4aa;
    --border: #2b3931;
    --primary: #7bd6a0;
    --primary-container: #1c3a2a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 1rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

/* By default, a line of Korean or Japanese can break inside a word. */
:lang(ko) {
  word-break: keep-all;
}

:lang(ja):is(h1, h2, footer, .card) {
  word-break: auto-phrase;
}

h1,
h2 {
  font-weight: 800;
  line-height: 1.2;
}

a {
  display: inline-block;
  padding-block: 0.875rem;
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 0.2em;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  margin-bottom: 1rem;
  font-size: 1.25rem;
  font-weight: 800;
}

.muted {
  color: var(--text-muted);
}

footer {
  margin-top: 0.5rem;
  color: var(--text-muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 2rem;
}

@media print {
  body {
    background: none;
    print-color-adjust: exact;
  }

  footer nav {
    display: none;
  }
}
