{# A full-page message. Context: icon_name, heading, hint. #}
{% extends "base.html" %}
{% from "macros.html" import icon %}

{% block title %}Zaguán{% endblock %}

{% block body %}
<main class="page page-centered">
  <span class="icon-circle">{{ icon(icon_name) }}</span>
  <h1 class="heading">{{ heading }}</h1>
  <p class="secondary">{{ hint }}</p>
</main>
{% endblock %}
