{% from "macros.html" import icon %}

{# One face of a round control. `state` names the media state in which it shows. #}
{% macro control_face(state, icon_name, label) %}
{% set is_off = state.endswith("-off") %}
<span class="control-face{{ ' control-face-off' if is_off }}" data-when="{{ state }}"{{ ' hidden' if is_off }}>
  {{ icon(icon_name) }}<span class="visually-hidden">{{ label }}</span>
</span>
{% endmacro %}

{% macro media_controls() %}
<button type="button" class="control" data-action="toggle-microphone" data-needs-media disabled>
  {{ control_face("microphone-on", "mic", "Silenciar micrófono") }}
  {{ control_face("microphone-off", "mic-off", "Activar micrófono") }}
</button>
<button type="button" class="control" data-action="toggle-camera" data-needs-media disabled>
  {{ control_face("camera-on", "videocam", "Apagar cámara") }}
  {{ control_face("camera-off", "videocam-off", "Encender cámara") }}
</button>
<button type="button" class="control" data-action="flip-camera" aria-label="Cambiar de cámara" hidden>
  <span class="control-face">{{ icon("camera-reverse") }}</span>
</button>
{% endmacro %}

{# A screen with a message, the caller's content and, given `retry_label`, a way back to the preview. #}
{% macro message_screen(name, icon_name, heading, tone="danger", retry_label="Intentar de nuevo") %}
<section class="page page-centered" data-screen="{{ name }}" hidden>
  <span class="icon-circle tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <h1 class="heading" tabindex="-1">{{ heading }}</h1>
  {{ caller() }}
  {% if retry_label %}
  <button type="button" class="button" data-action="open-preview">{{ retry_label }}</button>
  {% endif %}
</section>
{% endmacro %}
