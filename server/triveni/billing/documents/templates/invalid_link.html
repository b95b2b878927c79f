<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>This link no longer works</title>
    <style>{% include "billing/documents/templates/document.css" %}</style>
  </head>
  <body>
    <main>
      <h2>This link no longer works</h2>
      <p class="muted">Ask the business that sent it for a new one.</p>
      <section lang="hi">
        <h2>यह लिंक अब काम नहीं करता</h2>
        <p class="muted">भेजने वाले से नया लिंक माँगें।</p>
      </section>
    </main>
  </body>
</html>
