{% extends "billing/documents/templates/base.html" %}
{% import "billing/documents/templates/parts.html" as parts %}

{% block content %}
  {% if table.party %}<section>{{ parts.render_party("Customer", table.party) }}</section>{% endif %}

  {% for figures in [table.figures, table.breakdown] if figures %}
    <section class="figures">
      {% for figure in figures %}
        <div class="panel">
          <h3>{{ format_term(figure.term) }}</h3>
          <p class="strong">{{ "−" if figure.amount < 0 else "" }}₹{{ figure.amount | abs | amount }}</p>
        </div>
      {% endfor %}
    </section>
  {% endfor %}

  <table class="{{ 'dense' if table.columns | length >= 9 else '' }}">
    <thead>
      <tr>
        {% for column in table.columns %}<th class="{{ column.type }}">{{ format_term(column.term) }}</th>{% endfor %}
      </tr>
    </thead>
    {% for row in table.items %}
      {% if row.section and loop.changed(row.section) %}
        <tr class="section-row"><td colspan="{{ table.columns | length }}">{{ format_term(row.section) }}</td></tr>
      {% endif %}
      <tr class="{{ 'total-row' if row.is_total else '' }}">
        {% for column in table.columns %}
          <td class="{{ column.type }}">{{ format_cell(row.cells[loop.index0], column.type) }}</td>
        {% endfor %}
      </tr>
    {% else %}
      <tr><td class="muted" colspan="{{ table.columns | length }}">No entries</td></tr>
    {% endfor %}
  </table>
{% endblock %}
