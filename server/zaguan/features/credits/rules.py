from zaguan.core.errors import InvalidFieldError


def validate_requested_amount(*, requested_cents: int, property_value_cents: int | None) -> None:
    if property_value_cents is not None and requested_cents > property_value_cents:
        raise InvalidFieldError(
            "requested_cents exceeds property_value_cents",
            field="requestedCents",
            user_message="El monto solicitado no puede ser mayor que el valor del inmueble.",
        )
