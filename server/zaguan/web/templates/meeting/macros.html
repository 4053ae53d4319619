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

{# A screen whose message is followed by the caller's content. #}
{% macro message_screen(name, icon_name, heading, tone="danger") %}
<section class="page page-centered" data-screen="{{ name }}" hidden>
  <span class="icon-circle tone-{{ tone }}">{{ icon(icon_name) }}</span>
  <h1 class="heading" tabindex="-1">{{ heading }}</h1>
  {{ caller() }}
</section>
{% endmacro %}

{% macro retry_button(label="Intentar de nuevo", action="open-preview") %}
<button type="button" class="button" data-action="{{ action }}">{{ label }}</button>
{% endmacro %}

{# An in-app browser, such as WhatsApp's, has no address bar to copy the link from. #}
{% macro copy_link_button(join_url) %}
<button type="button" class="button button-secondary" data-action="copy-link" aria-live="polite">
  <span data-when="link-not-copied">Copiar liga</span>
  <span data-when="link-copied" hidden>Liga copiada</span>
</button>
<p class="caption" role="status" data-when="copy-failed" hidden>
  Mantén presionada la liga para copiarla: <span class="meeting-link">{{ join_url }}</span>
</p>
{% endmacro %}
