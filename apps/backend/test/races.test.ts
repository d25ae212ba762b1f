import { bodyOf } from "@lednacek/dev/testing/client";
import {
  activityFields,
  addMember,
  checkIn,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { rolesByName } from "@lednacek/dev/testing/members";
import { describe, expect, it } from "vitest";

import { plainImage, upload } from "../feature/photo/test/photoFiles";
import { race } from "./race";
import { serverForTests } from "./serverForTests";

const server = serverForTests();
const statusesOf = (replies) => replies.map(({ status }) => status);

describe("a transfer of ownership", () => {
  async function clubToHandOver() {
    const { owner, member, activity } = await createClub(server);
    const path = `/activities/${activity.id}`;
    return {
      activity,
      transfer: (heir = member) =>
        owner.post(`${path}/transfer`, { userId: heir.id }),
      leave: () => member.post(`${path}/leave`),
      roles: () => rolesByName(owner, activity),
    };
  }

  it("shuts out another that is just behind it", async () => {
    const { activity, transfer, roles } = await clubToHandOver();
    const rival = await addMember(server, activity, "Petr Žák");

    const replies = await race(server, transfer, () => transfer(rival));

    expect(statusesOf(replies)).toEqual([200, 403]);
    expect(await roles()).toEqual({
      "Jana Nováková": "owner",
      "Věra Horáková": "admin",
      "Petr Žák": "member",
    });
  });

  it("keeps in an heir whose leaving is just behind it", async () => {
    const { transfer, leave, roles } = await clubToHandOver();

    const replies = await race(server, transfer, leave);

    expect(statusesOf(replies)).toEqual([200, 422]);
    expect(await roles()).toEqual({
      "Jana Nováková": "owner",
      "Věra Horáková": "admin",
    });
  });

  it("is refused when the heir's leaving is just ahead of it", async () => {
    const { transfer, leave, roles } = await clubToHandOver();

    await race(server, leave, transfer);

    expect(await roles()).toEqual({ "Věra Horáková": "owner" });
  });
});

describe("an edit that moves a session just as its check-in opens", () => {
  async function sessionAboutToOpen() {
    await server.setClock("2027-01-09T07:00:00+01:00");
    const { owner, member, activity, session } = await createClub(server);
    const rules = [{ weekday: 6, startTime: "09:00", durationMin: 60 }];
    return {
      async edit() {
        await server.setClock("2027-01-09T07:29:59+01:00");
        return bodyOf(
          owner.put(`/activities/${activity.id}`, activityFields({ rules })),
        );
      },
      async arrive() {
        await server.setClock("2027-01-09T07:30:00+01:00");
        return checkIn(member, session);
      },
    };
  }

  it("turns away a check-in that is just behind it", async () => {
    const { edit, arrive } = await sessionAboutToOpen();

    const [, result] = await race(server, edit, arrive);

    expect(result).toEqual({ outcome: "noSessionNow" });
  });
});

describe("an upload leaves no file", () => {
  async function leavingDiarist() {
    const { member } = await createClub(server);
    const photo = await plainImage().jpeg().toBuffer();
    return {
      send: () => upload(member, photo),
      leave: () => member.delete("/me"),
    };
  }

  async function filesLeft() {
    await server.runWaitingJobs();
    return server.dependencies.photoStorage.files.size;
  }

  it("when the account's deletion is just behind it", async () => {
    const { send, leave } = await leavingDiarist();

    expect(statusesOf(await race(server, send, leave))).toEqual([201, 204]);
    expect(await filesLeft()).toBe(0);
  });

  it("when the account's deletion is just ahead of it", async () => {
    const { send, leave } = await leavingDiarist();

    expect(statusesOf(await race(server, leave, send))).toEqual([204, 404]);
    expect(await filesLeft()).toBe(0);
  });
});
