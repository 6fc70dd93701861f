import { workerData } from "piscina";

/**
 * Stands in for the classifier worker. Its "labeler model" is the URL of a loopback server, whose
 * response decides each task: label scores, "exit" or "throw".
 */
export default async function classifyCrops(crops) {
  const controlUrl = new TextDecoder().decode(workerData.labeler);
  const response = await fetch(`${controlUrl}/${crops.length === 0 ? "load" : "classify"}`);
  const result = await response.json();
  if (result === "exit") process.exit(1);
  if (result === "throw") throw new Error("Simulated worker failure");
  return result;
}
