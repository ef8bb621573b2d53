import { DataTypes, Model } from 'sequelize';
import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';

/** An unused one-time code. A successful sign-in deletes all codes of the user. */
export class SignInCode extends Model<InferAttributes<SignInCode>, InferCreationAttributes<SignInCode>> {
  declare id: CreationOptional<string>;
  declare userId: string;
  /** Null until the mail job has generated the code. */
  declare codeHash: CreationOptional<string | null>;
  declare failedAttemptCount: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
  declare sentAt: CreationOptional<Date | null>;
}

export function initSignInCode(sequelize: Sequelize): void {
  SignInCode.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      codeHash: DataTypes.TEXT,
      failedAttemptCount: { type: DataTypes.INTEGER, defaultValue: 0 },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      sentAt: DataTypes.DATE,
    },
    { sequelize },
  );
}
