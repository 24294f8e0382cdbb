interface NoticeProps {
  title: string;
  message: string;
}

export function Notice({ title, message }: NoticeProps) {
  return (
    <div className="notice" role="alert">
      <h1>{title}</h1>
      <p>{message}</p>
    </div>
  );
}
