{% macro render_value(label, value, class_name="") %}
  {% if value %}<div class="{{ class_name }}"><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endif %}
{% endmacro %}

{% macro render_amount(label, value) %}
  {% if value %}{{ render_value(label, ("−₹" if value < 0 else "₹") ~ value | abs | amount) }}{% endif %}
{% endmacro %}

{% macro render_total(label, value) %}{{ render_value(label, "₹" ~ value | amount, "total") }}{% endmacro %}

{% macro render_party(label, party) %}
  <div class="grow">
    <h3>{{ label }}</h3>
    <p class="strong">{{ party.name }}</p>
    {% if party.address %}<p class="muted multiline">{{ party.address }}</p>{% endif %}
    <p class="muted">{{ [party.city, party.state_code | state] | select | join(", ") }}</p>
    {% if party.gstin %}<p>GSTIN <b>{{ party.gstin }}</b></p>{% endif %}
  </div>
{% endmacro %}

{% macro render_paragraph(label, text) %}
  {% if text %}<section><h3>{{ label }}</h3><p class="multiline">{{ text }}</p></section>{% endif %}
{% endmacro %}

{% macro render_signature(seller) %}
  <div class="aside signature">
    <p>For <b>{{ seller.name }}</b></p>
    <p class="muted">Authorised signatory</p>
  </div>
{% endmacro %}

{% macro render_tax_cell(tax, rate) %}
  <td class="money">{{ tax | amount }}<br /><small class="muted">at {{ rate | quantity }}%</small></td>
{% endmacro %}

{# The tax per rate, the total in words and the totals. The caller's body adds rows under the total. #}
{% macro render_totals(document, tax_groups, seller, place_of_supply) %}
  {% set is_intra_state = seller.state_code == place_of_supply %}
  <section class="columns summary">
    <div class="grow">
      {% if document.cgst or document.igst %}
        <table class="tax-summary">
          <thead>
            <tr>
              <th>GST</th>
              <th class="money">Taxable value</th>
              {% for name in (["CGST", place_of_supply | state_tax_name] if is_intra_state else ["IGST"]) %}
                <th class="money">{{ name }}</th>
              {% endfor %}
            </tr>
          </thead>
          {% for group in tax_groups %}
            <tr>
              <td>{{ group.gst_pct | quantity }}%</td>
              <td class="money">{{ group.taxable | amount }}</td>
              {% if is_intra_state %}
                {{ render_tax_cell(group.cgst, group.gst_pct / 2) }}
                {{ render_tax_cell(group.sgst, group.gst_pct / 2) }}
              {% else %}
                {{ render_tax_cell(group.igst, group.gst_pct) }}
              {% endif %}
            </tr>
          {% endfor %}
        </table>
      {% endif %}
      <h3>Total in words</h3>
      <p>{{ document.total | rupees_in_words }}</p>
    </div>
    <dl class="aside">
      {{ render_amount("Taxable value" if document.cgst or document.igst else "Subtotal", document.taxable) }}
      {{ render_amount("CGST", document.cgst) }}
      {{ render_amount(place_of_supply | state_tax_name, document.sgst) }}
      {{ render_amount("IGST", document.igst) }}
      {{ render_amount("Round-off", document.round_off) }}
      {{ render_total("Total", document.total) }}
      {{ caller() }}
    </dl>
  </section>
{% endmacro %}
