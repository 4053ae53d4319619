<!doctype html>
{# Mail clients support only table layout and inline styles reliably. #}
<html lang="es-MX">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc">
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="width: 100%; max-width: 480px; color: #0f172a; font: 16px/1.5 Cairo, Helvetica, Arial, sans-serif"
    >
      <tr>
        <td style="padding: 20px 24px; border-radius: 20px 20px 0 0; background: #0b6b58; color: #ffffff">
          <strong style="font-size: 20px">Zaguán</strong>
        </td>
      </tr>
      <tr>
        <td
          style="padding: 24px; border: 1px solid #e2e8f0; border-top: 0; border-radius: 0 0 20px 20px; background: #ffffff"
        >
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{ content.heading }}</h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin: 0 0 16px">{{ paragraph }}</p>
          {% endfor %}
          {% if content.list_items %}
          <ul style="margin: 0 0 16px; padding-left: 20px">
            {% for list_item in content.list_items %}
            <li>{{ list_item }}</li>
            {% endfor %}
          </ul>
          {% endif %}
          {% if content.code %}
          <p
            style="margin: 0 0 16px; padding: 16px 0; border-radius: 12px; background: #f1f5f9; color: #047857; font-size: 32px; font-weight: 700; letter-spacing: 4px; text-align: center"
          >
            {{ content.code }}
          </p>
          {% endif %}
          <p style="margin: 0; color: #475569; font-size: 14px">{{ content.footnote }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; color: #475569; font-size: 13px; text-align: center">
          Tus créditos, del prospecto a la firma
        </td>
      </tr>
    </table>
  </body>
</html>
