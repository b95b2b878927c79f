{% extends "billing/documents/templates/base.html" %}
{% import "billing/documents/templates/parts.html" as parts %}

{% block content %}
  <section class="columns">
    {{ parts.render_party("Credit to", invoice.buyer) }}
    <dl class="aside">
      {{ parts.render_value("Date", note.date | date) }}
      {{ parts.render_value("Against invoice", invoice.number) }}
      {{ parts.render_value("Invoice date", invoice.date | date) }}
      {{ parts.render_value("Place of supply", invoice.place_of_supply | state) }}
    </dl>
  </section>

  <table class="lines">
    <thead>
      <tr>
        <th>#</th>
        <th>Description</th>
        <th>HSN/SAC</th>
        <th class="number">Qty</th>
        <th class="number">GST</th>
        <th class="money">Amount&nbsp;(₹)</th>
      </tr>
    </thead>
    {% for line in note.lines %}
      <tr>
        <td class="index muted">{{ loop.index }}</td>
        <td class="text multiline">{{ line.desc }}</td>
        <td data-label="HSN/SAC">{{ line.hsn_sac or "" }}</td>
        <td class="number" data-label="Qty">{% if line.qty %}{{ line.qty | quantity }} {{ line.unit or "" }}{% endif %}</td>
        <td class="number" data-label="GST">{{ line.gst_pct | quantity }}%</td>
        <td class="money">{{ line.amount | amount }}</td>
      </tr>
    {% endfor %}
  </table>

  {% call parts.render_totals(note, tax_groups, seller, invoice.place_of_supply) %}
    {{ parts.render_amount("Kept as advance", note.excess) }}
  {% endcall %}
  {{ parts.render_paragraph("Reason", note.reason) }}
  <section class="columns">{{ parts.render_signature(seller) }}</section>
{% endblock %}
