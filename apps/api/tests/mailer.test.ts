import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, onTestFinished } from "vitest";
import { createSmtpMailer } from "../src/lib/mailer";

const MESSAGE = { to: "alex@example.com", subject: "Your code", text: "It is 123456." };

async function createLocalMailer(handlers) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    ...handlers,
  });
  const socket = smtpServer.listen(0, "127.0.0.1");
  await once(socket, "listening");
  onTestFinished(() => smtpServer.close());
  return createSmtpMailer(`smtp://127.0.0.1:${socket.address().port}`, "hello@tareline.test");
}

describe("createSmtpMailer", () => {
  it("delivers a message to its recipient", async () => {
    const deliveries = [];
    const mailer = await createLocalMailer({
      async onData(stream, session, callback) {
        deliveries.push({
          recipient: session.envelope.rcptTo[0].address,
          source: await text(stream),
        });
        callback();
      },
    });

    await mailer.sendMail(MESSAGE);

    expect(deliveries).toEqual([
      { recipient: "alex@example.com", source: expect.stringContaining("It is 123456.") },
    ]);
  });

  it("omits the recipient from a delivery error", async () => {
    const mailer = await createLocalMailer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
    });

    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow("No mailbox [recipient]");
  });
});
