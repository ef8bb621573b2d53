import { Op } from 'sequelize';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, type Page } from '../../http/pagination.ts';
import { Substitution } from '../../models/substitution.ts';
import type { User } from '../../models/user.ts';
import { getCalendarDate } from '../../text-processing/calendar-dates.ts';
import { userReferenceSchema } from './schemas.ts';
import { serializeUserReference } from './serialize-user.ts';

const ownSubstitutionSchema = z
  .object({
    id: z.uuid(),
    user: userReferenceSchema,
    substitute: userReferenceSchema,
    startsOn: z.iso.date(),
    endsOn: z.iso.date(),
  })
  .meta({ id: 'OwnSubstitution' });

async function listOwnSubstitutions(user: User): Promise<Page<z.infer<typeof ownSubstitutionSchema>>> {
  const today = getCalendarDate(new Date(), user.environment.timeZone);
  const substitutions = await Substitution.findAll({
    where: { endsOn: { [Op.gte]: today }, [Op.or]: [{ userId: user.id }, { substituteId: user.id }] },
    include: ['user', 'substitute'],
    order: ['startsOn', 'id'],
  });
  const items = substitutions.map((substitution) => ({
    id: substitution.id,
    user: serializeUserReference(substitution.user),
    substitute: serializeUserReference(substitution.substitute),
    startsOn: substitution.startsOn,
    endsOn: substitution.endsOn,
  }));
  return { items, nextCursor: null };
}

export const ownSubstitutionsRoute = defineRoute({
  operationId: 'listOwnSubstitutions',
  summary: 'Lists the current and future substitutions in which the user is replaced or is the substitute',
  method: 'get',
  path: '/me/substitutions',
  access: 'user',
  response: createPageSchema(ownSubstitutionSchema),
  handle: ({ user }) => listOwnSubstitutions(user),
});
