{% extends "base.html" %}
{% from "macros.html" import icon %}
{% from "portal/items.html" import missing_item, received_item %}

{% block title %}Tu crédito hipotecario{% endblock %}
{% block description %}Sube tus documentos y mira cómo va tu crédito.{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/portal/portal.css">
{# Otherwise each level of imports costs a round trip before the buttons work. #}
{% for path in module_paths %}
<link rel="modulepreload" href="/static/{{ path }}">
{% endfor %}
<script type="module" src="/static/portal/main.js"></script>
{% endblock %}

{% block body %}
{# The script replaces the contents of <main> with a newly rendered copy after each change. #}
<main class="page portal" data-portal-path="{{ portal_path }}" data-max-file-bytes="{{ max_file_bytes }}"
      data-has-consent="{{ portal.has_consent | tojson }}">
  <header>
    <p class="caption">{{ portal.agency_name }}</p>
    <h1 class="title" id="greeting" tabindex="-1">Hola, {{ portal.client_first_name }}</h1>
  </header>

  <section class="hero" aria-labelledby="stage-heading">
    <p class="caption">Tu crédito{% if portal.step_number %} · paso {{ portal.step_number }} de {{ portal.step_count }}{% endif %}</p>
    <h2 class="heading" id="stage-heading">{{ portal.stage_text.heading }}</h2>
    {% if portal.step_number %}
    <div class="steps" aria-hidden="true">
      {% for step_index in range(portal.step_count) %}
      <span class="step{% if step_index < portal.step_number %} step-reached{% endif %}"></span>
      {% endfor %}
    </div>
    {% endif %}
    <p class="caption">{{ portal.stage_text.hint }}</p>
  </section>

  {% set missing_count = portal.missing_items | length %}
  {% if missing_count %}
  <h2 class="subheading">{{ "Te falta 1 documento" if missing_count == 1 else "Te faltan %d documentos" % missing_count }}</h2>
  <ul class="stack">
    {% for item in portal.missing_items %}{{ missing_item(item) }}{% endfor %}
  </ul>
  {% else %}
  <section class="card all-done">
    <span class="icon-circle">{{ icon("checkmark") }}</span>
    <h2 class="subheading">No te falta ningún documento</h2>
    <p class="secondary">
      {% if portal.has_items_in_review %}
      {{ portal.broker_first_name }} está revisando lo que subiste. Si hay que corregir algo, lo verás aquí.
      {% else %}
      Si necesitamos algo más, {{ portal.broker_first_name }} te avisa y lo verás aquí.
      {% endif %}
    </p>
  </section>
  {% endif %}

  {% if portal.received_items %}
  <h2 class="subheading">Ya los tenemos</h2>
  <ul class="card received-list">
    {% for item in portal.received_items %}{{ received_item(item) }}{% endfor %}
  </ul>
  {% endif %}

  {% if portal.broker_whatsapp_url %}
  <a class="button button-secondary" href="{{ portal.broker_whatsapp_url }}" target="_blank" rel="noreferrer">
    {{ icon("logo-whatsapp") }} Escribir a {{ portal.broker_first_name }}<span class="visually-hidden"> por WhatsApp</span>
  </a>
  {% endif %}
  <a class="caption footer-link" href="{{ portal_path }}/privacy">Aviso de privacidad</a>
</main>

<noscript><p class="page error-text">Activa JavaScript en tu navegador para subir documentos.</p></noscript>

<template id="error-template"><p class="error-text">{{ icon("alert-circle") }}<span></span></p></template>

<aside class="toast-region" aria-label="Avisos">
  <p class="visually-hidden" id="announcer" role="status"></p>
  <div class="card toast" id="toast" hidden>
    <p class="toast-message"></p>
    <button class="button button-text" data-action="upload">Agregar otro</button>
    <button class="button button-text toast-close" data-action="close-toast" aria-label="Cerrar aviso">{{ icon("close") }}</button>
  </div>
</aside>

{% include "portal/dialogs.html" %}
{% endblock %}
