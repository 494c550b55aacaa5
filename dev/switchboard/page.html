<!doctype html>
<!-- The page of switches. It draws the panels once, then keeps them current. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Kickstand switches</title>
    <style>
      body {
        margin: 16px;
        columns: 460px;
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      section {
        break-inside: avoid;
        margin-bottom: 16px;
        padding: 12px 16px;
        border: 1px solid #8885;
        border-radius: 12px;
      }
      h2 {
        margin: 0 0 8px;
        font-size: 16px;
      }
      [role='group'] {
        display: grid;
        grid-template-columns: 170px 1fr;
        align-items: baseline;
        padding: 3px 0;
      }
      [role='group'] > div {
        display: flex;
        flex-wrap: wrap;
        align-items: baseline;
        gap: 4px;
      }
      button,
      input {
        padding: 4px 10px;
        border: 1px solid #8888;
        border-radius: 8px;
        background: none;
        font: inherit;
      }
      button:active,
      [aria-pressed='true'] {
        background: #5433e0;
        color: white;
      }
    </style>
  </head>
  <body>
    <script type="module">
      const readPanels = async () => (await fetch('panels')).json();
      const texts = [];
      const buttons = [];

      function add(parent, tag, properties) {
        const element = Object.assign(document.createElement(tag), properties);
        return parent.appendChild(element);
      }

      function drawRow(section, { label, placeholder, buttons: choices = [] }) {
        const row = add(section, 'div', { role: 'group', ariaLabel: label });
        add(row, 'span', { textContent: label });
        const cell = add(row, 'div');
        const field =
          placeholder && add(cell, 'input', { placeholder, ariaLabel: label });
        for (const choice of choices) {
          const index = buttons.length;
          const onclick = () => press(index, field?.value ?? '');
          buttons.push(
            add(cell, 'button', { textContent: choice.label, onclick })
          );
        }
        texts.push(add(cell, 'span'));
      }

      async function press(index, typed) {
        const response = await fetch('press', {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ index, typed }),
        });
        if (!response.ok) alert(await response.text());
        await refresh();
      }

      async function refresh() {
        const rows = (await readPanels()).flatMap(panel => panel.rows);
        rows.forEach(({ text = '' }, i) => {
          // Writing the same text again would undo a selection made to copy it.
          if (texts[i].textContent !== text) texts[i].textContent = text;
        });
        rows
          .flatMap(row => row.buttons ?? [])
          .forEach(({ chosen }, i) => (buttons[i].ariaPressed = chosen));
      }

      for (const { title, rows } of await readPanels()) {
        const section = add(document.body, 'section', { ariaLabel: title });
        add(section, 'h2', { textContent: title });
        for (const row of rows) drawRow(section, row);
      }
      await refresh();
      setInterval(refresh, 500);
    </script>
  </body>
</html>
