import DocumentRequestRow from "./DocumentRequestRow";
import GeneralTaskRow from "./GeneralTaskRow";

export default function TaskRow({ task }) {
  return task.kind === "document_request" ? (
    <DocumentRequestRow task={task} />
  ) : (
    <GeneralTaskRow task={task} />
  );
}
