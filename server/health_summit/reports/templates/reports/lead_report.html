{%- macro render_bar(label, count, color="#0b6fdb") -%}
<tr>
  <td class="label">{{ label }}</td>
  <td><div class="bar" style="width: {{ 100 * count // (report.lead_count or 1) }}%; background: {{ color }}"></div></td>
  <td class="count">{{ count }}</td>
</tr>
{%- endmacro -%}
{%- set rating_colors = {"hot": "#b91c1c", "warm": "#d97706", "cold": "#0b6fdb", "unrated": "#94a3b8"} -%}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>{{ report.exhibitor_name }} · Lead report</title>
<style>
  @page { margin: 14mm; }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #0f172a; font: 12px/1.45 "Helvetica Neue", Roboto, Arial, sans-serif; }
  header { padding: 20px 24px; border-radius: 14px; background: #004ac6; color: #fff; }
  h1 { margin: 0; font-size: 24px; }
  h2 { margin: 20px 0 6px; color: #003a9b; font-size: 15px; page-break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, section { page-break-inside: avoid; }
  td, th { padding: 3px 8px 3px 0; text-align: left; overflow-wrap: break-word; }
  .totals { margin-top: 16px; }
  .totals td { color: #526076; }
  .totals b { color: #0f172a; font-size: 22px; }
  .label { width: 30%; }
  .count { width: 10%; font-weight: bold; text-align: right; }
  .bar { height: 8px; border-radius: 4px; }
  .hours td { padding: 3px 0; border: 1px solid #e2e2ec; text-align: center; }
  .leads td, .leads th { padding: 7px 10px 7px 0; border-bottom: 1px solid #e2e2ec; vertical-align: top; }
  .quiet { color: #526076; }
  .note { white-space: pre-wrap; }
</style>
</head>
<body>
<header>
  <h1>{{ report.exhibitor_name }}</h1>
  Lead report · {{ event.name }} · {{ created_at.strftime("%d %B %Y, %H:%M") }} · All times are {{ event.time_zone }}
</header>

<table class="totals">
  <tr>
    <td><b>{{ report.lead_count }}</b> leads captured</td>
    <td><b>{{ report.stand_view_count }}</b> stand views</td>
    <td><b>{{ report.self_shared_count }}</b> left their contact</td>
    <td><b>{{ report.with_note_count }}</b> with notes</td>
  </tr>
</table>

<section>
  <h2>By rating</h2>
  <table>
    {% for rating, count in report.ratings.items() %}{{ render_bar(rating | capitalize, count, rating_colors[rating]) }}{% endfor %}
  </table>
</section>

<section>
  <h2>By day and hour</h2>
  {% for day in report.days %}
  <p><b>{% if day.day %}Day {{ day.day }} · {% endif %}{{ day.date.strftime("%A %d %B") }}: {{ day.lead_count }}</b></p>
  {% if day.lead_count %}
  <table class="hours">
    <tr class="quiet">{% for hour in day.hours %}<td>{{ "%02d" % hour.hour }}</td>{% endfor %}</tr>
    <tr>{% for hour in day.hours %}<td><b>{{ hour.lead_count }}</b></td>{% endfor %}</tr>
  </table>
  {% endif %}
  {% endfor %}
</section>

{% if report.categories %}
<section>
  <h2>By category</h2>
  <table>{% for group in report.categories %}{{ render_bar(group.name, group.lead_count) }}{% endfor %}</table>
</section>
{% endif %}

{% if records %}
<section>
  <h2>By team member</h2>
  <table>
    {% for group in report.staff %}{{ render_bar(group.name, group.lead_count) }}{% endfor %}
    {% if report.unassigned_count %}{{ render_bar("Left their contact", report.unassigned_count) }}{% endif %}
  </table>
</section>

<h2>Leads</h2>
<table class="leads">
  <thead>
    <tr><th style="width: 32%">Person</th><th style="width: 14%">Rating, tags</th><th>Note</th><th style="width: 18%">Captured</th></tr>
  </thead>
  {% for record in records -%}
  <tr><td><b>{{ record["Name"] }}</b><div>{{ record["Company"] }}</div><div class="quiet">{{ record["Job title"] }}</div><div class="quiet">{{ record["E-mail"] }}</div></td><td>{{ record["Rating"] }}<div class="quiet">{{ record["Tags"] }}</div></td><td class="note">{{ record["Note"] }}</td><td class="quiet">{{ record["Captured at"] }}<div>{{ record["Captured by"] or record["Source"] }}</div></td></tr>
  {% endfor -%}
</table>
{% endif %}
</body>
</html>
