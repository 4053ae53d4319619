async def test_health_answers_ok(anonymous_api):
    response = await anonymous_api.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_path_gets_the_spanish_error_body(anonymous_api):
    response = await anonymous_api.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "No encontramos lo que buscas."}
