{% import "billing/documents/templates/parts.html" as parts %}

{% macro render_delivered_lines(lines) %}
  {% set total_value = lines | map(attribute="asset.declared_value") | select | sum %}
  <table class="lines">
    <thead>
      <tr>
        <th>#</th>
        <th>Equipment delivered</th>
        <th>Serial</th>
        <th>HSN</th>
        <th class="money">Rent a {{ "day" if challan.basis == "daily" else "month" }}&nbsp;(₹)</th>
        <th class="money">Value&nbsp;(₹)</th>
      </tr>
    </thead>
    {% for line in lines %}
      <tr>
        <td class="index muted">{{ loop.index }}</td>
        <td class="text">
          {{ line.asset.model }}
          {% if line.accessories %}<br /><small class="muted">With {{ line.accessories | join(", ") }}</small>{% endif %}
        </td>
        <td class="text" data-label="Serial">{{ line.asset.serial }}</td>
        <td data-label="HSN">{{ line.asset.hsn or find_default_hsn(line.asset.category) or "" }}</td>
        <td class="money" data-label="Rent">{{ line.rate | amount }}</td>
        <td class="money">{% if line.asset.declared_value %}{{ line.asset.declared_value | amount }}{% endif %}</td>
      </tr>
    {% endfor %}
  </table>
  <section class="columns summary">
    <div class="grow">
      <p>Sent on rent, and not for sale. The equipment remains the property of {{ seller.name }}.</p>
      {% if total_value > eway_bill_threshold %}
        <p class="muted">The value exceeds ₹50,000, so an e-way bill may be required.</p>
      {% endif %}
    </div>
    <dl class="aside">
      {{ parts.render_value("Quantity", lines | length) }}
      {% if total_value %}{{ parts.render_total("Total value", total_value) }}{% endif %}
    </dl>
  </section>
{% endmacro %}

{% macro render_signatures() %}
  <section class="columns">
    <div class="aside signature">
      <p>For <b>{{ customer.name }}</b></p>
      <p class="muted">Name, signature and date</p>
    </div>
    <div class="grow"></div>
    {{ parts.render_signature(seller) }}
  </section>
{% endmacro %}
