import { codeSchema } from "@bideworth/domain/auth";
import { z } from "zod";
import {
  confirmTwoStepSetup,
  disableTwoStep,
  renewRecoveryCodes,
  startTwoStepSetup,
} from "../../services/auth/twoStepSetupService.js";
import { passwordBodySchema } from "./authSchemas.js";

const verifyBodySchema = z.object({ code: codeSchema });

export function addTwoStepRoutes(router, dependencies) {
  router.post("/me/two-step", async ({ userId, body }, response) => {
    const { password } = passwordBodySchema.parse(body);
    response.json(await startTwoStepSetup(dependencies, { userId, password }));
  });

  router.post("/me/two-step/verify", async ({ userId, sessionId, body }, response) => {
    const { code } = verifyBodySchema.parse(body);
    response.json(await confirmTwoStepSetup(dependencies, { userId, sessionId, code }));
  });

  router.post("/me/two-step/recovery-codes", async ({ userId, body }, response) => {
    const { password } = passwordBodySchema.parse(body);
    response.json(await renewRecoveryCodes(dependencies, { userId, password }));
  });

  router.post("/me/two-step/disable", async ({ userId, body }, response) => {
    const { password } = passwordBodySchema.parse(body);
    await disableTwoStep(dependencies, { userId, password });
    response.sendStatus(204);
  });
}
