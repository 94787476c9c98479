// Runs in the browser: submits each form to its JSON control, then shows the new state.
document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  const filledFields = [...new FormData(form)].filter(([, value]) => value !== '');
  const response = await fetch(form.action, {
    method: form.dataset.method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(filledFields.map(parseField))),
  });
  if (response.ok) window.location.reload();
  else window.alert((await response.json()).message);
});

function parseField([name, value]) {
  const isJsonLiteral = /^(\d+|true|false)$/.test(value);
  return [name, isJsonLiteral ? JSON.parse(value) : value];
}
