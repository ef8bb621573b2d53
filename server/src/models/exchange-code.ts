import { DataTypes, Model } from 'sequelize';
import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** The unused result of a single sign-on. Only the client that holds the verifier of `codeChallenge` can redeem it. */
export class ExchangeCode extends Model<InferAttributes<ExchangeCode>, InferCreationAttributes<ExchangeCode>> {
  declare codeHash: string;
  declare userId: string;
  declare codeChallenge: string;
  declare expiresAt: Date;
}

export function initExchangeCode(sequelize: Sequelize): void {
  ExchangeCode.init(
    {
      codeHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      codeChallenge: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize },
  );
}
