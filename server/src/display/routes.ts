import type { displayRoutes } from '@turnlark/rules/routes/display';
import type { Handlers } from '../http/handlers';
import { writeLocation } from '../locations/writeLocation';
import { newDisplayToken } from './token';

export const displayHandlers: Handlers<typeof displayRoutes> = {
  replaceDisplayLink: (context, request) => {
    const { id } = request;
    return writeLocation(
      context,
      { ...request, input: { replace: 'displayUrl' } },
      async (transaction) => {
        await context.db.Location.update(
          { displayToken: newDisplayToken() },
          { where: { id }, transaction },
        );
        return { id };
      },
    );
  },
};
