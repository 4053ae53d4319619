{% extends "base.html" %}

{% block title %}Sesión por videollamada{% endblock %}
{% block description %}Entra desde el navegador de tu teléfono, sin instalar nada.{% endblock %}

{% block head %}
<link rel="stylesheet" href="/static/meeting/meeting.css">
{% endblock %}
