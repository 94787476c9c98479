:root {
  color-scheme: light dark;
  --page: light-dark(#f5f5f5, #121316);
  --card: light-dark(#ffffff, #1c1e22);
  --text: light-dark(#1a1a1a, #f0f1f2);
  --supporting: light-dark(#565b5b, #b0b5bb);
  --border: light-dark(#c4c7c766, #ffffff14);
  --tint: light-dark(#8746691f, #d9a0bf29);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  gap: 16px;
  max-width: 1120px;
  margin: auto;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 'Work Sans',
    system-ui,
    sans-serif;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  padding: 24px 28px;
  border-radius: 32px;
  background: linear-gradient(135deg, #1a1a1a, #7a4262);
  color: #ffffff;
}
header p {
  color: #ffb690;
  font-weight: 600;
}
header a {
  display: inline-block;
  padding: 12px 20px;
  border-radius: 32px;
}
header a[aria-current='true'] {
  background: #ffffff;
  color: #1a1a1a;
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
h2 {
  font-size: 20px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 16px;
  align-items: start;
}
.card,
.stack,
form {
  display: grid;
  gap: 12px;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}
.supporting {
  display: block;
  color: var(--supporting);
  font-size: 15px;
}
.message-list {
  gap: 0;
  max-height: 80vh;
  padding: 8px;
  overflow: auto;
}
.message-list a {
  padding: 12px 16px;
  border-radius: 16px;
}
.message-list a:hover,
.message-list a[aria-current='true'] {
  background: var(--tint);
}
iframe {
  width: 100%;
  height: 560px;
  border: 0;
  border-radius: 16px;
}
pre {
  margin-top: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
ul {
  padding: 0;
  list-style: none;
}
li {
  padding: 10px 0;
  border-top: 1px solid var(--border);
}
form {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
label {
  font-weight: 600;
}
input,
select,
button {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid #808484;
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
button {
  grid-column: 1 / -1;
  border-radius: 32px;
  font-weight: 600;
  cursor: pointer;
}
button:not(.secondary) {
  border: 0;
  background: light-dark(#1a1a1a, #d9a0bf);
  color: light-dark(#ffffff, #1a1a1a);
}
@media (max-width: 760px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .message-list {
    max-height: 30vh;
  }
}
