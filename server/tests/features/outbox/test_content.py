from zaguan.features.outbox.content import MailContent, render_html_body, render_text_body

NAME = '<b>Ana</b> & "Luis"'
CONTENT = MailContent(
    subject=NAME, heading=NAME, paragraphs=[NAME], list_items=[NAME], footnote=NAME
)


def test_html_body_escapes_every_field():
    html_body = render_html_body(CONTENT)

    assert html_body.count("&lt;b&gt;Ana&lt;/b&gt; &amp; &#34;Luis&#34;") == 5


def test_text_body_keeps_markup_as_typed():
    assert render_text_body(CONTENT).count(NAME) == 4
