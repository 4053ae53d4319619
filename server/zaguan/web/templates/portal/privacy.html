{% extends "base.html" %}
{% from "macros.html" import icon %}

{% block title %}Aviso de privacidad{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/portal/portal.css">
{% endblock %}

{% block body %}
<main class="page">
  <a class="button button-text back-link" href="{{ portal_path }}">{{ icon("chevron-back") }} Volver a mis documentos</a>
  <header>
    <p class="caption">{{ agency_name }}</p>
    <h1 class="title">Aviso de privacidad</h1>
  </header>
  <p class="card privacy-notice">{{ notice_text }}</p>
</main>
{% endblock %}
