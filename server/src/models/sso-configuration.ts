import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** The OpenID Connect client of an environment. An environment that has one accepts no emailed codes. */
export class SsoConfiguration extends Model<
  InferAttributes<SsoConfiguration>,
  InferCreationAttributes<SsoConfiguration>
> {
  declare environmentId: string;
  declare issuer: string;
  declare clientId: string;
  declare encryptedClientSecret: string;
  declare redirectUri: string;
  /** Accepts an identity without the `email_verified` claim. A claim of `false` is always refused. */
  declare assumeEmailVerified: boolean;
}

export function initSsoConfiguration(sequelize: Sequelize): void {
  SsoConfiguration.init(
    {
      environmentId: { type: DataTypes.UUID, primaryKey: true },
      issuer: DataTypes.TEXT,
      clientId: DataTypes.TEXT,
      encryptedClientSecret: DataTypes.TEXT,
      redirectUri: DataTypes.TEXT,
      assumeEmailVerified: DataTypes.BOOLEAN,
    },
    { sequelize },
  );
}
