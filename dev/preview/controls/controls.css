:root {
  color-scheme: dark;
  background: #0b0e11;
  color: #ccc;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: flex-start;
  justify-content: center;
  padding: 16px;
}

iframe {
  flex: none;
  border: 8px solid #2d2d2d;
  border-radius: 44px;
}

aside {
  display: grid;
  gap: 10px;
  width: 250px;
}

h1 {
  font-size: 15px;
}

label,
fieldset {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

button,
select,
textarea,
fieldset {
  padding: 6px 8px;
  border: 1px solid #454545;
  border-radius: 8px;
  background: #1e1e1e;
  font: inherit;
}

.notification {
  display: grid;
  text-align: left;
}

[role='alert'] {
  margin: 0;
  color: #f48771;
}
