{# Messaging apps fetch a link to preview it, so `title` and `description` hold no client data. #}
<!doctype html>
<html lang="es-MX">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#f8fafc" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#090e17" media="(prefers-color-scheme: dark)">
    <meta name="format-detection" content="telephone=no">
    <title>{% block title required %}{% endblock %}</title>
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:description" content="{% block description %}{% endblock %}">
    <link rel="icon" href="/static/favicon.svg" type="image/svg+xml">
    <link rel="preload" href="/static/fonts/cairo-latin-400.woff2" as="font" type="font/woff2" crossorigin>
    <link rel="preload" href="/static/fonts/cairo-latin-700.woff2" as="font" type="font/woff2" crossorigin>
    <link rel="stylesheet" href="/static/common/tokens.css">
    <link rel="stylesheet" href="/static/common/base.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body required %}{% endblock %}
  </body>
</html>
