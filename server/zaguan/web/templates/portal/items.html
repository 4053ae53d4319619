{% from "macros.html" import icon %}

{# Hidden until checklist.js fills it. #}
{% macro upload_controls(item) %}
<button class="button button-text cancel-button" id="cancel-{{ item.id }}" data-action="cancel"
        aria-label="Cancelar el envío de {{ item.label }}" hidden>Cancelar</button>
<progress max="100" aria-label="Envío de {{ item.label }}" hidden></progress>
<div class="upload-errors" role="alert"></div>
<button class="button button-small button-secondary retry-button" id="retry-{{ item.id }}" data-action="retry"
        aria-label="Reintentar el envío de {{ item.label }}" hidden>Reintentar</button>
{% endmacro %}

{% macro missing_item(item) %}
<li class="card item" data-requirement-id="{{ item.id }}" data-label="{{ item.label }}"
    data-hint="{{ item.hint or "" }}">
  <div class="item-text">
    <h3 class="item-label" id="label-{{ item.id }}" tabindex="-1">{{ item.label }}</h3>
    <p class="caption item-caption">{{ item.hint or "" }}</p>
    <p class="caption upload-caption" hidden></p>
  </div>
  <button class="button button-small" id="upload-{{ item.id }}" data-action="upload"
          aria-label="Subir {{ item.label }}">{{ icon("camera-outline") }} Subir</button>
  {{ upload_controls(item) }}
  {% if item.reject_reason %}
  <p class="error-text reject-reason">{{ icon("alert-circle") }}<span><span class="visually-hidden">Rechazado: </span>{{ item.reject_reason }}</span></p>
  {% if item.file_count %}
  <p class="caption reject-reason">Ya tenemos {{ item.file_count }} {{ "archivo" if item.file_count == 1 else "archivos" }}. Sube solo lo que falta.</p>
  {% endif %}
  {% endif %}
</li>
{% endmacro %}

{% macro received_item(item) %}
<li class="item" data-requirement-id="{{ item.id }}" data-label="{{ item.label }}"
    data-hint="{{ item.hint or "" }}">
  <span class="icon-tile{% if not item.is_approved %} tone-info{% endif %}">{{ icon("checkmark" if item.is_approved else "eye-outline") }}</span>
  <div class="item-text">
    <h3 class="item-label" id="label-{{ item.id }}" tabindex="-1">{{ item.label }}</h3>
    {% set status = "Aprobado" if item.is_approved else "En revisión · %d\u00a0%s" % (item.file_count, "archivo" if item.file_count == 1 else "archivos") %}
    {% if item.removable_files %}
    <button class="caption item-caption files-toggle" id="toggle-{{ item.id }}" data-action="toggle-files"
            aria-expanded="false" aria-controls="files-{{ item.id }}"><span>{{ status }}</span>{{ icon("chevron-down") }}</button>
    {% else %}
    <p class="caption item-caption">{{ status }}</p>
    {% endif %}
    <p class="caption upload-caption" hidden></p>
  </div>
  {% if not item.is_approved %}
  <button class="button button-text" id="upload-{{ item.id }}" data-action="upload"
          aria-label="Agregar archivo a {{ item.label }}">Agregar</button>
  {% endif %}
  {{ upload_controls(item) }}
  {% if item.removable_files %}
  <ul class="file-list" id="files-{{ item.id }}" hidden>
    {% for file in item.removable_files %}
    <li class="file">
      {{ icon("document-outline" if file.is_pdf else "image-outline") }}
      <span class="caption">{{ file.description }}</span>
      <button class="button button-text tone-danger" data-action="remove" data-file-id="{{ file.id }}"
              data-description="{{ file.description }}" aria-label="Quitar {{ file.description }}">Quitar</button>
    </li>
    {% endfor %}
  </ul>
  {% endif %}
</li>
{% endmacro %}
