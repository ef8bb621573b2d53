const CREATE_ROLE_COMMAND = `sudo -u postgres psql -c "CREATE ROLE paraph LOGIN CREATEDB PASSWORD 'paraph'"`;

/** Returns the cause and the remedy, one line each, or undefined when the error is not a known setup problem. */
export function describeStartupError(error: unknown, databaseUrl: string): string | undefined {
  const { host, username } = new URL(databaseUrl);
  switch (error instanceof Error && 'code' in error ? error.code : undefined) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EHOSTUNREACH':
      return `Cannot connect to PostgreSQL at ${host}.\nStart your PostgreSQL server, or set DATABASE_URL to its address.`;
    case '28000': // invalid_authorization_specification
    case '28P01': // invalid_password, which PostgreSQL also reports for a missing role
      return `PostgreSQL at ${host} refused the role "${username}".\nSet DATABASE_URL, or run: ${CREATE_ROLE_COMMAND}`;
    case '42501': // insufficient_privilege
      return `The role "${username}" cannot create a database.\nAs a superuser, run: ALTER ROLE ${username} CREATEDB`;
    case 'EADDRINUSE':
      return 'The server port is in use.\nStop the process that uses it, or set PORT to a free port.';
    default:
      return undefined;
  }
}
