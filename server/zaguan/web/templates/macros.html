{# An inline Ionicons glyph from icons/, hidden from screen readers. #}
{% macro icon(name) %}{% include "icons/" ~ name ~ ".svg" %}{% endmacro %}
