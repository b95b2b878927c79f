{% extends "billing/documents/templates/base.html" %}
{% import "billing/documents/templates/parts.html" as parts %}
{% import "rental/challans/templates/asset_parts.html" as asset_parts with context %}

{% block content %}
  <section class="columns">
    {{ parts.render_party("Customer", customer) }}
    <dl class="aside">
      {{ parts.render_value("New term starts" if action.contract_end else "Date", action.date | date) }}
      {% if action.contract_end %}{{ parts.render_value("New term ends", action.contract_end | date) }}{% endif %}
      {{ parts.render_amount("Amount before GST", action.contract_amount) }}
      {{ parts.render_value("Challan date", challan.date | date) }}
    </dl>
  </section>

  {% if ended_lines %}
    <table class="lines">
      <thead>
        <tr><th>#</th><th>Equipment received back</th><th>Serial</th><th>Accessories received</th><th>Missing</th></tr>
      </thead>
      {% for line in ended_lines %}
        <tr>
          <td class="index muted">{{ loop.index }}</td>
          <td class="text">{{ line.asset.model }}</td>
          <td class="text" data-label="Serial">{{ line.asset.serial }}</td>
          <td data-label="Received">{{ line.accessories | reject("in", line.missing_accessories) | join(", ") }}</td>
          <td data-label="Missing">{{ line.missing_accessories | join(", ") }}</td>
        </tr>
      {% endfor %}
    </table>
  {% endif %}
  {% if next_lines %}
    {{ asset_parts.render_delivered_lines(next_lines) }}
    {{ parts.render_paragraph("Deliver to", challan.delivery_address) }}
  {% endif %}
  {{ parts.render_paragraph("Note", action.note) }}
  {{ asset_parts.render_signatures() }}
{% endblock %}
