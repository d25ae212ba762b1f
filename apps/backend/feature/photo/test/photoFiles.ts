import { bodyOf, type Client } from "@lednacek/dev/testing/client";
import sharp from "sharp";

export function plainImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

export function upload(person: Client, content: Buffer | string) {
  const form = new FormData();
  form.append(
    "photo",
    new Blob([Buffer.from(content)], { type: "image/jpeg" }),
    "photo.jpg",
  );
  return person.send("POST", "/photos", form);
}

export async function addPhoto(person: Client): Promise<string> {
  const photo = await bodyOf(
    upload(person, await plainImage().jpeg().toBuffer()),
  );
  return photo.id;
}
