<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Swathline stand-ins</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 1.5rem;
        background: #f8faf5;
        color: #012b13;
        font: 1rem system-ui;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(20rem, 1fr));
        gap: 1rem;
      }
      section,
      form {
        margin-top: 1rem;
        padding: 1rem;
        border-radius: 12px;
        background: white;
        box-shadow: 0 1px 4px #012b1330;
      }
      h2,
      p {
        margin: 0;
      }
      h3 {
        margin: 0.8rem 0 0.2rem;
        color: #5a6b4d;
        font-size: 0.85rem;
      }
      button,
      input {
        margin: 0.15rem;
        padding: 0.5rem 0.8rem;
        border: 1px solid #7d8c6f;
        border-radius: 2rem;
        background: none;
        color: inherit;
        font: inherit;
      }
      button:active,
      [aria-pressed='true'] {
        background: #c8d94d;
      }
    </style>
  </head>
  <body>
    <h1>Swathline stand-ins</h1>
    <main></main>
    <form>
      <label>Pairing code from the app <input name="code" required /></label>
      <button>Pair a new kit</button>
      <output></output>
    </form>
    <script type="module">
      const post = (path, body) =>
        fetch(path, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });

      function element(tag, ...children) {
        const made = document.createElement(tag);
        made.append(...children);
        return made;
      }

      function panel({ title, note, rows }) {
        const button = ({ label, on }) =>
          Object.assign(element('button', label), {
            ariaPressed: on ?? null,
            onclick: () => post('/press', { title, label }).then(refresh),
          });
        const groups = Object.entries(rows).flatMap(([name, buttons]) => [
          element('h3', name),
          ...buttons.map(button),
        ]);
        return element('section', element('h2', title), element('p', note), ...groups);
      }

      let shown;
      async function refresh() {
        const text = await (await fetch('/panels')).text();
        if (text === shown) return;
        shown = text;
        document.querySelector('main').replaceChildren(...JSON.parse(text).map(panel));
      }

      document.querySelector('form').onsubmit = async (event) => {
        event.preventDefault();
        const reply = await post('/pair', { code: event.target.code.value });
        document.querySelector('output').value = await reply.text();
      };
      refresh();
      setInterval(refresh, 1000);
    </script>
  </body>
</html>
