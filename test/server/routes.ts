import type { Express, Router } from 'express';

function routesOf({ stack }: Router): string[] {
  return stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? routesOf(handle as Router) : [];
  });
}

/** Every route that the app really has, so that a new one can't be forgotten. */
export function walkRoutes(app: Express) {
  return [...new Set(routesOf(app.router))].map((name) => {
    const [method, pattern] = name.split(' ') as [string, string];
    return {
      name,
      method,
      takesBody: method !== 'GET',
      pathWith: (parameter: string) => pattern.replace(/:\w+/g, parameter),
    };
  });
}
