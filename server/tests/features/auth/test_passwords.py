import unicodedata

from zaguan.features.auth.passwords import hash_password, verify_password

PASSWORD = "mi contraseña larga"


async def test_hash_verifies_its_password():
    assert await verify_password(PASSWORD, await hash_password(PASSWORD))


async def test_hash_rejects_another_password():
    assert not await verify_password(PASSWORD.upper(), await hash_password(PASSWORD))


async def test_hashes_are_salted():
    assert await hash_password(PASSWORD) != await hash_password(PASSWORD)


async def test_hash_is_argon2id():
    assert (await hash_password(PASSWORD)).startswith("$argon2id$")


async def test_missing_hash_never_verifies():
    assert not await verify_password(PASSWORD, None)


async def test_decomposed_accents_verify():
    decomposed_password = unicodedata.normalize("NFD", PASSWORD)

    assert await verify_password(decomposed_password, await hash_password(PASSWORD))
