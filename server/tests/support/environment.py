def build_environment(settings):
    """Return the environment variables from which a process reads `settings`."""
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "SMTP_URL": settings.smtp_url,
        "MAIL_FROM": settings.mail_from,
    }
