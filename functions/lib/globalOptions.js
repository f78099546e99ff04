import { setGlobalOptions } from 'firebase-functions/options';

// The default of 100 can exceed a new project's Cloud Run quota, which fails the deploy.
setGlobalOptions({ maxInstances: 10 });
