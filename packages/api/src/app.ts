import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { RateLimiterAbstract } from "rate-limiter-flexible";
import type { Database } from "./db/client";
import type { Generate } from "./generator";
import { ApiError, respondToError } from "./http/errors";
import { eventsRoute } from "./routes/events";
import { generateRoute } from "./routes/generate";
import { healthRoute } from "./routes/health";
import { webRoute } from "./routes/web";

type Parts = { generate: Generate; counters: RateLimiterAbstract; db: Database; webRoot?: string };

const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:"],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: "DENY",
  // It binds the operator's whole domain, so it is left to the proxy that holds the certificate.
  strictTransportSecurity: false,
});

export function createApp({ generate, counters, db, webRoot }: Parts): Hono {
  const app = new Hono()
    .use(securityHeaders)
    .route("/", healthRoute())
    .route("/", generateRoute(generate, counters))
    .route("/", eventsRoute(db))
    .notFound((c) => respondToError(new ApiError("not_found", "No such route or file"), c))
    .onError(respondToError);
  return webRoot ? app.route("/", webRoute(webRoot)) : app;
}
