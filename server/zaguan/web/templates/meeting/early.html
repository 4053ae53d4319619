{# A meeting whose call has not opened yet. #}
{% extends "meeting/layout.html" %}
{% from "macros.html" import icon %}

{% block head %}
{{ super() }}
<script type="module" src="/static/meeting/early.js"></script>
{% endblock %}

{% block body %}
<main class="page" data-opens-in-seconds="{{ opens_in_seconds }}">
  <header>
    <p class="caption">{{ agency_name }}</p>
    <h1 class="title">Tu sesión con {{ host_name }}</h1>
  </header>
  <section class="hero">
    <p class="caption">Aún no empieza</p>
    <h2 class="heading">{{ date_text }}</h2>
    <p class="meeting-time">{{ start_time_text }} a {{ end_time_text }}</p>
    <p class="caption">Hora del centro de México</p>
  </section>
  <a class="button" href="{{ calendar_url }}">{{ icon("calendar-outline") }}Agregar a mi calendario</a>
  <h2 class="subheading">Cómo entrar</h2>
  <ol class="card meeting-steps">
    <li><span class="icon-tile">1</span>Abre esta misma liga ese día, desde {{ open_before_start_min }} minutos antes.</li>
    <li><span class="icon-tile">2</span>Permite el uso de la cámara y el micrófono.</li>
    <li><span class="icon-tile">3</span>Toca «Entrar a la sesión». No necesitas cuenta ni instalar nada.</li>
  </ol>
</main>
{% endblock %}
